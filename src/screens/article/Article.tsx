import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '../../components/ScreenHeader';
import type { ArticleSection } from '../../data/privacyPolicy';
import { SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { useListStyles } from '../../ui/listStyles';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { ScreenTitle } from '../../ui/ScreenTitle';

interface ArticleProps {
  title: string;
  summary: ReactNode;
  sections: readonly ArticleSection[];
}

export function Article({ title, summary, sections }: ArticleProps): ReactElement {
  const listStyles = useListStyles();
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <ScreenTitle text={title} />
        {summary}
        {sections.map(({ heading, paragraphs }) => (
          // A focusable section lets a hardware keyboard scroll a screen that has no controls.
          <View key={heading} tabIndex={0} style={[listStyles.card, styles.section]}>
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} variant="detail" color="textMuted">
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, padding: SPACING.lg } });
