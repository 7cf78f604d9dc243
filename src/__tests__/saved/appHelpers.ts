import { screen } from '@testing-library/react-native';
import type { DatasetContent } from '../../../domain/dataset/content';
import { launchApp, press } from '../../../test/launchApp';
import type { standInServices } from '../../../test/standIns/services';

type StandInServices = ReturnType<typeof standInServices>;

export async function restartOnSavedTab(services: StandInServices) {
  screen.unmount();
  await launchApp(services);
  await press('Saved');
}

/** Publishes `content` and restarts a month later, so that the weekly check downloads it. */
export async function updateDataset(services: StandInServices, content: DatasetContent) {
  services.api.publish(content);
  services.now.mockReturnValue(new Date('2027-07-15T12:00:00Z'));
  await restartOnSavedTab(services);
}
