import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { AccessRestriction } from '../../lib/position/positionStatus';
import { EmptyPanel, type EmptyPanelProps } from '../common/EmptyPanel';
import type { PillButtonProps } from '../common/PillButton';

const SERVICES_INSTRUCTION =
  Platform.OS === 'ios'
    ? 'In Settings, go to Privacy & Security and turn on Location Services.'
    : 'Turn on Location in your phone’s settings.';

const EXPLANATIONS: Record<AccessRestriction, EmptyPanelProps> = {
  notAsked: {
    icon: 'navigate-outline',
    title: 'Track your trip',
    message:
      'Sidehill needs your location for distance, speed, position and elevation. It is used only while the app is open, and stays on your phone.',
  },
  denied: {
    icon: 'location-outline',
    title: 'Sidehill can’t use your location',
    message:
      'Distance, speed, position and elevation need it. Allow location while using the app. Tilt and alarms work without it.',
  },
  approximate: {
    icon: 'locate-outline',
    title: 'Precise location is off',
    message:
      'An approximate location is too rough to follow a trail. Turn on precise location for Sidehill. Tilt and alarms work without it.',
  },
  servicesOff: {
    icon: 'power-outline',
    title: 'Location is off on this phone',
    message: `${SERVICES_INSTRUCTION} Tilt and alarms work without it.`,
  },
};

interface AccessPanelProps {
  restriction: AccessRestriction;
}

/** Says why there is no location, and offers the action that changes it. */
export function AccessPanel({ restriction }: AccessPanelProps): ReactElement {
  const { controllers, services } = useAppRuntime();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestPermission(): Promise<void> {
    setIsRequesting(true);
    await controllers.position.requestPermission();
    setIsRequesting(false);
  }

  const appSettingsAction = { label: 'Open settings', onPress: services.system.openAppSettings };
  const actions: Record<AccessRestriction, PillButtonProps> = {
    notAsked: {
      label: 'Use my location',
      isBusy: isRequesting,
      onPress: () => void requestPermission(),
    },
    denied: appSettingsAction,
    approximate: appSettingsAction,
    servicesOff: { label: 'Open settings', onPress: services.location.openServicesSettings },
  };
  return <EmptyPanel {...EXPLANATIONS[restriction]} action={actions[restriction]} />;
}
