import { useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
// Unlike React Native's own, this `ScrollView` scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { Chip, Row } from '@/components';
import { useTranslate } from '@/core/i18n';
import { createStyles, radius, spacing } from '@/theme';

import { getPhase, getStageName, isNamedStage, PHASES } from '../../stages';
import { StageCode } from '../StageCode';

/** Three rows and the edge of a fourth, which shows that the list scrolls. */
const MAX_LIST_HEIGHT = 250;
const MIN_LIST_HEIGHT = 130;
/** What the status bar and the rest of the sheet need for its Save button to stay on screen. */
const RESERVED_HEIGHT = 540;

interface StagePickerProps {
  value: number;
  onChange(bbch: number): void;
  /** Returns a caption that replaces the description of a stage. */
  getCaption(bbch: number): string | undefined;
}

export function StagePicker({ value, onChange, getCaption }: StagePickerProps) {
  const t = useTranslate();
  const styles = useStyles();
  const phaseBarRef = useRef<ScrollView>(null);
  const listRef = useRef<ScrollView>(null);
  const [phase, setPhase] = useState(getPhase(value));
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const listHeight = Math.min(Math.max(availableHeight, MIN_LIST_HEIGHT), MAX_LIST_HEIGHT);
  const stages: readonly number[] =
    isNamedStage(value) || getPhase(value) !== phase ? phase.stages : [value, ...phase.stages];

  const revealPhase = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    phaseBarRef.current?.scrollTo({ x: Math.max(layout.x - layout.width, 0), animated: false });
  const revealStage = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    listRef.current?.scrollTo({
      y: Math.max(layout.y - (listHeight - layout.height) / 2, 0),
      animated: false,
    });

  return (
    <>
      <ScrollView
        ref={phaseBarRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.phaseBar}
        contentContainerStyle={styles.phases}
      >
        {PHASES.map((option) => (
          <View key={option.id} onLayout={option === phase ? revealPhase : undefined}>
            <Chip
              label={t(`stages.phases.${option.id}`)}
              isSelected={option === phase}
              onPress={() => setPhase(option)}
            />
          </View>
        ))}
      </ScrollView>
      <ScrollView
        key={phase.id}
        ref={listRef}
        role="radiogroup"
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={[styles.list, { height: listHeight }]}
        contentContainerStyle={styles.options}
      >
        {stages.map((bbch) => (
          <View
            key={bbch}
            onLayout={bbch === value ? revealStage : undefined}
            style={[styles.option, bbch === value && styles.selected]}
          >
            <Row
              leading={<StageCode bbch={bbch} />}
              title={getStageName(bbch, t)}
              subtitle={
                getCaption(bbch) ??
                (isNamedStage(bbch) ? t(`stages.descriptions.${bbch}`) : undefined)
              }
              isSelected={bbch === value}
              onPress={() => onChange(bbch)}
            />
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  phaseBar: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  phases: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  list: { flexGrow: 0 },
  options: { gap: spacing.sm },
  option: { borderRadius: radius.input, borderWidth: 1, borderColor: colors.border },
  selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
}));
