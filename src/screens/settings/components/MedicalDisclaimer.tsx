import { Notice } from '@/components';

export function MedicalDisclaimer() {
  return (
    <Notice message="Evenday gives no medical advice and never recommends a dose. Decide on treatment with your care team." />
  );
}
