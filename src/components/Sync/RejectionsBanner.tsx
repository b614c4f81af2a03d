import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { formatCount } from '../../../domain/wording';
import type { RejectionGroup } from '../../store/selectors/rejectionSelectors';
import { Banner } from '../Feedback/Banner';
import { RejectionsSheet } from './RejectionsSheet';

/** Opens the list of `groups`. Render it only while there are any. */
export function RejectionsBanner({ groups }: { groups: RejectionGroup[] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        icon={TriangleAlert}
        tone="danger"
        title={`${formatCount(groups.length, 'change')} didn't go through.`}
        message="Review"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RejectionsSheet groups={groups} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
