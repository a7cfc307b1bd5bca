import { Fragment, type ReactElement, type ReactNode, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { SelectionRow } from '@/components/selection/SelectionRow';
import { ModalSheet, type SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import type { Area } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';
import { getFolderIcon } from '@/features/tax/domain/folderPresets';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { NewFolderSheet } from './NewFolderSheet';
import { listFolderSections } from '../domain/folderSections';

export interface FolderOptionsProps extends SheetVisibilityProps {
  areas: readonly Area[];
  /** The id of the checked folder. */
  value: string | null;
  /** The area that "New folder" preselects. */
  newFolderArea?: Area;
  /** Also receives a folder that the user creates in the sheet. */
  onSelect: (folder: Folder) => void;
}

interface FolderOptionsSheetProps extends FolderOptionsProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** Shown above the folders. */
  children?: ReactNode;
}

/** The folders of `areas` as radio rows. Selecting one does not close the sheet. */
export function FolderOptionsSheet({
  areas,
  value,
  newFolderArea,
  onSelect,
  children,
  ...sheetProps
}: FolderOptionsSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const sections = listFolderSections(useRecords(useServices().database.folders), areas);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <ModalSheet
        {...sheetProps}
        headerAction={{
          icon: 'plus',
          label: translate('folders.newFolder'),
          onPress: () => setIsCreating(true),
        }}
      >
        {children}
        {sections.length === 0 && <Banner message={translate('folders.picker.empty')} />}
        {sections.map(({ area, folders }) => (
          <Fragment key={area}>
            <SectionHeader title={translate(`common.areas.${area}`)} />
            <ListGroup role="radiogroup">
              {folders.map((folder) => (
                <SelectionRow
                  key={folder.id}
                  role="radio"
                  icon={getFolderIcon(folder)}
                  tone={area}
                  title={folder.name}
                  isChecked={folder.id === value}
                  onChange={() => onSelect(folder)}
                />
              ))}
            </ListGroup>
          </Fragment>
        ))}
      </ModalSheet>
      <NewFolderSheet
        isVisible={isCreating}
        areas={areas}
        initialArea={newFolderArea}
        onCreated={onSelect}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}
