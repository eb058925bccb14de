import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../common/Button';
import SectionTitle from '../common/SectionTitle';

const COLLAPSED_ITEM_COUNT = 3;

/** A titled list that shows its first items until it is expanded, and nothing when it is empty. */
const ExpandableSection = ({ title, items, renderItem, expandLabel }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  return (
    <>
      <SectionTitle title={title}>
        {items.length > COLLAPSED_ITEM_COUNT && (
          <Button
            variant="text"
            label={isExpanded ? t('tenancy.showFewer') : expandLabel}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </SectionTitle>
      {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map(renderItem)}
    </>
  );
};

export default ExpandableSection;
