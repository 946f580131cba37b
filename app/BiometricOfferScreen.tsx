import { BiometricOffer } from '@/components/lock/BiometricOffer';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch } from '@/hooks/useAppStore';
import { biometricOfferClosed } from '@/lib/lock/lockSlice';

/** The last step of first run. */
export function BiometricOfferScreen() {
  const dispatch = useAppDispatch();

  return (
    <Screen>
      <BiometricOffer onFinish={() => dispatch(biometricOfferClosed())} />
    </Screen>
  );
}
