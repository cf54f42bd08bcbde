import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { type ListRenderItemInfo, View } from 'react-native';

import { t } from '../i18n';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { getListPosition } from './listStyles';
import type { ListOption } from './OptionList';
import { SheetFrame } from './SheetFrame';
import { SHEET_TITLE_ID, useSheetControls } from './SheetHost';
import { createThemedStyles, useIsLargeText } from './themeContext';
import { useAnnouncement } from './useAnnouncement';
import { useScrollProps } from './useScrollProps';

interface SheetProps {
  title: string;
  children: ReactNode;
}

function SheetTitle({ title }: { title: string }): ReactElement {
  const { closeSheet } = useSheetControls();
  const isLargeText = useIsLargeText();
  // The focused control is hidden behind the sheet, so say what replaced it.
  useAnnouncement(title, { announcesInitialText: true });
  return (
    <View style={useStyles().titleRow}>
      <AppText id={SHEET_TITLE_ID} role="heading" variant={isLargeText ? 'heading' : 'titleSmall'}>
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
    </View>
  );
}

/** A bottom sheet as tall as its content. Pass it, or a component that renders it, to openSheet. */
export function Sheet({ title, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { contentContainerStyle, ...keyboardProps } = useScrollProps(SPACING.md);
  return (
    <SheetFrame height="content">
      <BottomSheetScrollView
        {...keyboardProps}
        contentContainerStyle={[contentContainerStyle, styles.content]}
      >
        <SheetTitle title={title} />
        {children}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

interface ListSheetProps extends SheetProps {
  options: readonly ListOption[];
  /** Scrolls with the options, unlike children. */
  listHeader: ReactElement;
}

/** A full-height sheet whose children stay above a virtualized list of options. */
export function ListSheet({ title, options, listHeader, children }: ListSheetProps): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps();
  return (
    <SheetFrame height="full">
      <View style={styles.fixedHeader}>
        <SheetTitle title={title} />
        {children}
      </View>
      <BottomSheetFlatList
        {...scrollProps}
        data={options}
        windowSize={5}
        keyExtractor={(_: ListOption, index: number) => String(index)}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }: ListRenderItemInfo<ListOption>) => (
          <ListRow {...item} {...getListPosition(index, options.length)} />
        )}
      />
    </SheetFrame>
  );
}

const useStyles = createThemedStyles(({ gutter }) => ({
  content: { flexGrow: 0 },
  fixedHeader: {
    gap: SPACING.sm,
    paddingHorizontal: gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
}));
