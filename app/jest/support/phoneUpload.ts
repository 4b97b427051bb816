import axios, { type AxiosRequestConfig } from 'axios';

interface NativeForm {
  getParts(): {
    uri?: string;
    string?: string;
    headers: Record<string, string>;
  }[];
}

export function installNativeFormData() {
  globalThis.FormData = jest.requireActual(
    'react-native/Libraries/Network/FormData',
  ).default;
}

/** An `axios.post` that does what the phone's networking does with React Native's form: it reads each file from its address, and adds the boundary. */
export const phoneUpload =
  (files: Record<string, string>) =>
  (url: string, form: unknown, config: AxiosRequestConfig = {}) => {
    const parts = (form as NativeForm)
      .getParts()
      .map(({ uri = '', string, headers }) => {
        const lines = Object.entries(headers).map(
          ([name, value]) => `${name}: ${value}\r\n`,
        );
        return `--edge\r\n${lines.join('')}\r\n${string ?? files[uri] ?? ''}\r\n`;
      });
    const type = `${String(config.headers?.['Content-Type'])}; boundary=edge`;
    return axios.request({
      ...config,
      url,
      method: 'POST',
      headers: { ...config.headers, 'Content-Type': type },
      data: `${parts.join('')}--edge--\r\n`,
    });
  };
