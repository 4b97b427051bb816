import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls an outside address to judge reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isConnected = async (): Promise<boolean> =>
  (await NetInfo.fetch()).isConnected !== false;

export const onConnectionChange = (
  listener: (online: boolean) => void,
): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
