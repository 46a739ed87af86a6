// The native halves of expo-task-manager and expo-background-task.
const STATUS = { restricted: 1, available: 2 };
const waiting = new Map();
let execute;

/** The system's side. */
export const tasks = {
  reset: () => Object.assign(tasks, { isRestricted: false, registered: new Map() }),

  /** Runs the task that is registered for `background` or `notification`, and resolves to its result. */
  run: (kind, data) =>
    new Promise((resolve) => {
      const taskName = tasks.registered.get(kind);
      if (!taskName) return resolve(null);
      const eventId = Symbol(kind);
      waiting.set(eventId, resolve);
      return execute({ data, error: null, executionInfo: { eventId, taskName } });
    }),
};
tasks.reset();

export const nativeModules = {
  ExpoTaskManager: {
    __expo_module_name__: 'ExpoTaskManager',
    EVENT_NAME: 'TaskManager.executeTask',
    addListener: (_, listener) => (execute = listener),
    isTaskRegisteredAsync: async (name) => [...tasks.registered.values()].includes(name),
    notifyTaskFinishedAsync: async (_, { eventId, result }) => waiting.get(eventId)(result),
  },
  ExpoBackgroundTask: {
    getStatusAsync: async () => (tasks.isRestricted ? STATUS.restricted : STATUS.available),
    registerTaskAsync: async (name) => tasks.registered.set('background', name),
  },
};
