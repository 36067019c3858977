// The part of react-native-keychain that the token store uses, in memory.
const entries = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
};
export const STORAGE_TYPE = {AES_GCM_NO_AUTH: 'no-authentication'};

export const setGenericPassword = jest.fn(
  async (username, password, {service}) => {
    entries.set(service, {username, password});
  },
);

export async function getGenericPassword({service}) {
  return entries.get(service) ?? false;
}

export const resetGenericPassword = jest.fn(async ({service}) =>
  entries.delete(service),
);

export async function getAllGenericPasswordServices() {
  return [...entries.keys()];
}
