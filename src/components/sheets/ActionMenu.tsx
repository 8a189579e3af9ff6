import { createContext, type ReactNode, use, useState } from 'react';

import type { EntityKind } from '@/core/api';
import { useExtensions } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import type { IconName } from '@/theme';

import { Sheet } from './Sheet';
import { IconButton } from '../base/Button';
import { Row, RowGroup } from '../layout/Row';

export interface RecordReference {
  entity: EntityKind;
  recordId: string;
}

declare module '@/core/features/registry' {
  interface ExtensionPoints {
    /** An `ActionMenuItem` for the menu of any record, such as its history. */
    recordMenu: RecordReference;
  }
}

const CloseMenuContext = createContext(() => {});

interface ActionMenuProps {
  title: string;
  /** The record of a detail screen; adds the items that other features contribute for it. */
  record?: RecordReference;
  children?: ReactNode;
}

/** The header's "more" button with its sheet of `ActionMenuItem`s. */
export function ActionMenu({ title, record, children }: ActionMenuProps) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const contributedItems = useExtensions('recordMenu');
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeMenu} title={title}>
        <CloseMenuContext value={closeMenu}>
          <RowGroup>
            {record && contributedItems.map((Item, index) => <Item key={index} {...record} />)}
            {children}
          </RowGroup>
        </CloseMenuContext>
      </Sheet>
    </>
  );
}

interface ActionMenuItemProps {
  label: string;
  icon: IconName;
  onPress(): void;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** Closes its menu, which unmounts the item, and then calls `onPress`. */
export function ActionMenuItem({
  label,
  icon,
  onPress,
  description,
  isDestructive,
  isDisabled,
}: ActionMenuItemProps) {
  const closeMenu = use(CloseMenuContext);
  const handlePress = () => {
    closeMenu();
    onPress();
  };
  return (
    <Row
      title={label}
      subtitle={description}
      icon={icon}
      iconColor={isDestructive ? 'error' : 'textMuted'}
      titleColor={isDestructive ? 'error' : 'text'}
      trailing={null}
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
}
