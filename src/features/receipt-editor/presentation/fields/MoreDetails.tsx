import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Icon } from '@/components/icons/Icon';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { DetailFields } from './DetailFields';
import { useDetailSummary } from './useDetailSummary';
import { useEditor } from '../form/useEditor';

const VALIDATED_FIELD_NAMES = [
  'documentNumber',
  'businessSharePercent',
  'withholdingAmount',
] as const;

/** A collapsed group that opens by itself when one of its fields has an error. */
export function MoreDetails(): ReactElement {
  const { translate } = useLocalizer();
  const { errors } = useFormState({ control: useEditor().control, name: VALIDATED_FIELD_NAMES });
  const summary = useDetailSummary();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && VALIDATED_FIELD_NAMES.some((name) => errors[name])) setIsExpanded(true);

  return (
    <>
      <ListGroup>
        <ListRow
          isCompact
          aria-expanded={isExpanded}
          title={translate('editor.moreDetails')}
          subtitle={isExpanded ? null : summary}
          accessory={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListGroup>
      {isExpanded && <DetailFields />}
    </>
  );
}
