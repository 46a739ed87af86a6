/** Puts a stand-in for the browser's notifications in each page. They land in `window.shown`. */
export const withNotifications = (answer) => (context) =>
  context.addInitScript((permission) => {
    window.shown = [];
    window.Notification = class {
      static permission = 'default';

      static async requestPermission() {
        this.permission = permission;
        return permission;
      }

      constructor(title, options) {
        window.shown.push(Object.assign(this, { title, ...options }));
      }

      close() {
        this.isClosed = true;
      }
    };
  }, answer);

export const shownBodies = (app) => app.page.evaluate(() => window.shown.map(({ body }) => body));
