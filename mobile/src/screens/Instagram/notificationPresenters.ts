import type { NotificationPresenter } from '@/lib/notificationPresenter';
import { navigationRef } from '@/navigation/actions';

function createPresenter(getText: NotificationPresenter['getText']): NotificationPresenter {
  return { icon: 'logo-instagram', getText, openTarget: () => navigationRef.navigate('ConfirmInstagram') };
}

export const INSTAGRAM_PRESENTERS = {
  instagram_disputed: createPresenter(
    ({ subject }) => `Another member lists @${subject} too. Confirm it to keep it on your profile only.`,
  ),
  instagram_lost: createPresenter(
    ({ subject }) =>
      `Another member confirmed @${subject}, so it is off your profile. If it is yours, confirm it.`,
  ),
  instagram_removed: createPresenter(
    ({ subject }) => `Support took @${subject} off your profile. If it is yours, confirm it.`,
  ),
};
