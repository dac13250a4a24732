import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, spacing, useAppTheme } from '../../../ui/theme';
import { SelectionMark } from '../selection-mark';
import { ShelfThumbnail } from '../shelf-thumbnail';
import type { BackgroundChoice } from './use-background-choice';

const OPTION_WIDTH = 68;

/** A strip of backgrounds that keeps the selected one in view. */
export function BackgroundOptions({ choice }: { choice: BackgroundChoice }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { options, selectedOption, selectOption } = choice;
  const scrollView = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const selectedIndex = options.indexOf(selectedOption);

  useEffect(() => {
    if (viewportWidth === 0) return;
    const optionCenter = spacing.sm + (selectedIndex + 0.5) * OPTION_WIDTH;
    scrollView.current?.scrollTo({ x: Math.max(0, optionCenter - viewportWidth / 2) });
  }, [selectedIndex, viewportWidth]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label={t('shelves.background')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
    >
      {options.map(({ background, label }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <TouchableRipple
            key={background.ref}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            borderless
            style={[styles.option, { borderColor: isSelected ? colors.primary : 'transparent' }]}
            onPress={() => selectOption(index)}
          >
            <View style={styles.thumbnail}>
              <ShelfThumbnail scene={{ background, placements: [] }} nominalWidth={OPTION_WIDTH} />
              {isSelected && <SelectionMark isSelected />}
            </View>
          </TouchableRipple>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  stripContent: { padding: spacing.sm },
  option: { width: OPTION_WIDTH, padding: 2, borderWidth: 2, borderRadius: radius.md },
  thumbnail: { borderRadius: radius.sm, overflow: 'hidden' },
});
