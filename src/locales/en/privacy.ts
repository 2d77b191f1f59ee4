export const privacy = {
  title: 'Privacy',
  topics: {
    device: {
      title: 'On your phone first',
      text: 'Rundum works without an account and shows no ads. What you enter is stored on this phone, and in your phone’s own backup if you use one. Nobody tracks how you use the app.',
    },
    account: {
      title: 'With an account',
      text: 'The Rundum server stores your email address, a hash of your password, and a copy of your settings, plan, food, water, finances, goals and habits. The connection is encrypted, but whoever runs the server can read that copy. Deleting your account removes all of it.',
    },
    health: {
      title: 'Health data',
      text: 'If you allow it, Rundum reads steps, active energy, workouts, sleep, weight and body fat, only to show them to you. It never changes them and never sends them to the server. The same goes for weights and workouts you enter yourself. Only today’s step count goes to your own Apple Watch. Disconnecting removes what was read.',
    },
    notes: {
      title: 'Notes',
      text: 'Notes are encrypted and stay on this phone. They are in no backup and no export, so they are gone if you lose the phone.',
    },
    camera: {
      title: 'Camera',
      text: 'The camera only reads barcodes and keeps no picture. To look up a new product, Rundum sends the barcode number to the server, without your account.',
    },
    crashReports: {
      title: 'Crash reports',
      text: 'When something fails, Rundum may send a technical report to the service Sentry. It says where in the app the error occurred, and holds no notes, health data or amounts.',
    },
    control: {
      title: 'You decide',
      text: 'In Settings you can export your data, erase it from this phone, and delete your account at any time.',
    },
  },
};
