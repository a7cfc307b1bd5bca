import { useToast } from '@/components/overlays/useToast';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useEditor, type ValuesEdit } from './useEditor';

/** Returns `editValues` for a folder or a category. It announces a resulting change of direction. */
export function useFilingEdit(): (edit: ValuesEdit) => void {
  const { translate } = useLocalizer();
  const { showInfo } = useToast();
  const { editValues } = useEditor();

  return (edit) =>
    editValues((values) => {
      const editedValues = edit(values);
      if (editedValues.direction !== values.direction) {
        showInfo(translate(`editor.directionChanges.${editedValues.direction}`));
      }
      return editedValues;
    });
}
