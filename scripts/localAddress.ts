import type { NetworkInterfaceInfo } from 'node:os';

const virtualAdapter =
  /^(docker|br-|bridge|veth|virbr|vbox|vmnet|vEthernet|u?tun|tap|wg)/;
const privateAddress = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

/** This computer's address on the home or office network. Never a public one. */
export function localAddress(
  adapters: NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address'>[]>,
): string | undefined {
  return Object.entries(adapters)
    .filter(([name]) => !virtualAdapter.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ address }) => privateAddress.test(address))?.address;
}
