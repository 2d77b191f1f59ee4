export const settings = { title: 'Settings' }; // SLOT
