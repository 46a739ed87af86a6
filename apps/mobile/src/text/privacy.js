import { PURGE_AFTER_DAYS } from '@selfcare/records';

/** The privacy page. Each sentence says what the code does, so change the two together. */
export const PRIVACY = [
  {
    icon: 'server-outline',
    title: 'What the server keeps',
    paragraphs: [
      'Your email, display name and time zone, when you signed up, and your purchases. Your password is kept only as a hash, from which it cannot be read back.',
      'What you enter: routines, steps, check-offs, products and their dates, your notes on days and, if you track your cycle, its dates. It also keeps how these looked on earlier days, so that the Calendar can show your past.',
      'Your shared links, a random number for each device that you have signed in on, and a notification token if you allow notifications.',
      'All of this serves only to run the planner and to keep your devices in step.',
    ],
  },
  {
    icon: 'eye-outline',
    title: 'Who can see it',
    paragraphs: [
      'You, and whoever runs this server: your data is not end-to-end encrypted. Their mail service sees your address, your sign-in codes and the notice of a changed email.',
      'Anyone who has one of your shared links sees your display name and that routine: its steps, notes, schedules, and the phases or cycle days chosen for them. They see no products, check-offs, notes on days, cycle dates or email.',
      'The app has no advertising, analytics or tracking. Reminders are made on your device.',
      "To stop guessing and spam, the server counts sign-ups, code emails and wrong tries under a hash of the email and the network address, for up to seven hours. The planner's log holds neither, and nothing that you enter.",
    ],
  },
  {
    icon: 'phone-portrait-outline',
    title: 'On your device',
    paragraphs: [
      'The app keeps a copy of your data, so that it works offline. Signing out removes it. What stays is a random number, by which the server knows the device again.',
      'On a phone, deleted data is overwritten, and the copy is left out of iCloud and Android backups.',
      "A browser may keep deleted data in its own files until it tidies them. On a shared computer, use a private window, or clear this site's data after you sign out.",
    ],
  },
  {
    icon: 'trash-outline',
    title: 'When you delete something',
    paragraphs: [
      `A deleted routine or product can be restored for ${PURGE_AFTER_DAYS} days, and is then erased from the server. If a step ever used the product, its name stays, for those days.`,
      'When you delete or change a note on a day, its old words are erased as soon as the device syncs.',
      `Everything else that no day shows, such as a removed period or a revoked link, is erased after ${PURGE_AFTER_DAYS} days too.`,
      'Delete account, in Settings, deletes your data from the server at once. Your other signed-in devices remove their copies when they next connect. For that, the server keeps one random number a device, which names nobody.',
      "Backups made by whoever runs this server, and the database's own files, can hold deleted data until they are replaced. Someone who added a routine from your link keeps their copy.",
    ],
  },
  {
    icon: 'download-outline',
    title: 'Taking it with you',
    paragraphs: [
      'Export my data, in Settings, saves your data as one file. It needs no subscription.',
      'A report is made on your device, and goes only where you print or save it. It has your notes and period dates only if you choose them.',
    ],
  },
];
