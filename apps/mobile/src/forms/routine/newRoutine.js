// Apart from routineForm.js, since Today opens a draft before the editor's code has loaded.
export const newRoutine = (id, today) => ({
  id,
  name: '',
  category: 'skincare',
  timeSlot: 'morning',
  defaultSchedule: { kind: 'daily', anchorDate: today },
  isActive: true,
  reminderEnabled: false,
  cyclePhases: [],
  startDate: today,
});
