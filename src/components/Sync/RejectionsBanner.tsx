import { sumBy } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { formatCount } from '../../../domain/wording';
import type { RejectionGroup } from '../../store/selectors/rejectionSelectors';
import { Banner } from '../Feedback/Banner';
import { RejectionsSheet } from './RejectionsSheet';

/** Opens the list of `groups`. Render it only while there are any. */
export function RejectionsBanner({ groups }: { groups: RejectionGroup[] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // To the host, all the ops of one lot's sale are one change.
  const changeCount = sumBy(groups, group => (group.lotId ? 1 : group.rejections.length));
  return (
    <>
      <Banner
        icon={TriangleAlert}
        tone="danger"
        title={`${formatCount(changeCount, 'change')} didn't go through.`}
        message="Review"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RejectionsSheet groups={groups} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
