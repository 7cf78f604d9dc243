import type { IconName } from '../../theme';
import type { UpdateFailure } from './UpdateError';

interface UpdateMessage {
  icon: IconName;
  /** Shown only where the device has no dataset at all. */
  title: string;
  text: string;
}

export const UPDATE_MESSAGES: Record<UpdateFailure, UpdateMessage> = {
  offline: {
    icon: 'wifi-off',
    title: 'Connect once to download plant data',
    text: 'Wattglobe could not reach its server. Check your connection and try again.',
  },
  interrupted: {
    icon: 'wifi-alert',
    title: 'The download was interrupted',
    text: 'The connection broke before all the data arrived. Try again.',
  },
  intercepted: {
    icon: 'wifi-lock',
    title: 'Connect once to download plant data',
    text: 'This network may want you to sign in first.',
  },
  server: {
    icon: 'server-off',
    title: 'Plant data is unavailable',
    text: 'The server could not send the data. Try again in a few minutes.',
  },
  damaged: {
    icon: 'file-alert-outline',
    title: 'The download was damaged',
    text: 'The file that arrived failed its check and was discarded. Try again.',
  },
  app_too_old: {
    icon: 'cellphone-arrow-down',
    title: 'Update Wattglobe',
    text: 'The latest plant data needs a newer version of the app.',
  },
  storage: {
    icon: 'harddisk-remove',
    title: 'Not enough storage',
    text: 'The plant data could not be saved on this device. Free some space and try again.',
  },
};
