import { useServices } from '@/contexts/ServicesContext';
import { getAutofillSummary, type AutofillSummary } from '@/lib/autofill/autofillStatus';

import { useAppSelector } from './useAppStore';

export function useAutofillSummary(): AutofillSummary {
  const { inputPrivacy } = useServices();
  const allowAutofill = useAppSelector((state) => state.settings.allowAutofill);
  return getAutofillSummary(inputPrivacy.getCapabilities(), allowAutofill);
}
