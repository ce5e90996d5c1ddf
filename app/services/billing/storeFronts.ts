// The phone's store. Only a development build may use the demo's local one.
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createNativeFront, type StoreBillingModule } from './nativeFront';
import type { StoreFront, StoreFronts } from './storeFront';

export function createStoreFronts(local: StoreFront): StoreFronts {
  const native = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
  const name = Platform.OS === 'ios' ? 'apple' : 'google';
  return {
    choose({ stores, productId }) {
      // Nothing is sold that the server could not verify.
      if (native && stores.includes(name)) return createNativeFront(native, name, productId);
      return __DEV__ && stores.includes('local') ? local : 'notForSale';
    },
    subscribe: (listener) => void native?.addListener('onPurchasesChanged', listener),
  };
}
