// Starts downloads, by way of the Paywall for someone without Pro.
import { useNavigation } from '@react-navigation/native';

import { selectIsPro } from '../../store/pro';
import { downloads } from '../../tasks/downloads/live';
import { useAppSelector } from '../components/useStore';

export function useStartDownloads(): (ids: string[]) => void {
  const navigation = useNavigation();
  const pro = useAppSelector((state) => selectIsPro(state));
  return (ids) =>
    pro ? downloads.enqueue(ids) : navigation.navigate('Paywall', { want: 'download', ref: ids.join(',') });
}
