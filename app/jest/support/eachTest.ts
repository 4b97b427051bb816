import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { backend } from './backend';
import { phone } from './phone';

// A screen is compiled when it first opens.
configure({ asyncUtilTimeout: 60_000 });

// A phone's own networking is native, so requests go through Node's.
globalThis.fetch = async (url, { method, headers, body } = {}) => {
  const reply = await axios({
    url,
    method,
    headers,
    data: body,
    responseType: 'text',
    validateStatus: null,
  });
  return {
    status: reply.status,
    headers: reply.headers,
    text: async () => reply.data,
  };
};

// The backend is on this machine, so going offline has to cut the app's requests too.
const createClient = axios.create;
axios.create = (config) => {
  const client = createClient(config);
  client.interceptors.request.use((request) =>
    phone.online ? request : Promise.reject(new Error('Network Error')),
  );
  return client;
};

beforeAll(backend.start);
afterAll(backend.stop);

beforeEach(async () => {
  // Sync answers in real time, so React is also updated from outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  phone.online = true;
  phone.isExpoGo = false;
  phone.lostKeys.clear();
  phone.keychain.clear();
  phone.notifications.clear();
  await AsyncStorage.clear();
});
