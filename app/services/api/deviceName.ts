// Names this phone in the account's list of devices: by its model, since its own name often holds a person's.
import { modelName } from 'expo-device';

export const deviceName: string | undefined = modelName?.slice(0, 80);
