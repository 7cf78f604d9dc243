/** Review this text whenever the app stores or sends something new. */
export const PRIVACY_POLICY = [
  {
    title: 'No account and no tracking',
    text: 'Wattglobe has no sign-in, advertising, analytics or crash reporting. It never asks for your location.',
  },
  {
    title: 'On your device',
    text: 'Saved items, pinned grids, recent searches, your last screen and an error log are kept on this device. None is sent to Wattglobe, nor is any file that you import.',
  },
  {
    title: 'What the server sees',
    text: 'The app contacts only the Wattglobe server, for plant data and live grids. The server and its hosting providers log each request’s IP address, time and subject, such as the grid that you opened. The app sends no identifier for you or your device.',
  },
  {
    title: 'Sharing and links',
    text: 'What you share or export goes only to the app that you choose. Links to publishers and maps open outside Wattglobe, under their own policies.',
  },
  {
    title: 'Backups and deleting',
    text: 'If your device makes backups, they include your saved items, but not your searches, pinned grids or last screen. A deleted item can be recovered for 30 days, unless you delete it for good. Uninstalling removes everything from the device.',
  },
];
