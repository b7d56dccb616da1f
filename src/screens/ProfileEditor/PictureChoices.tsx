import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type DimensionValue } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { COLOURS, RADII, SPACING, TINTS } from '../../ui/tokens';

export const CHOICE_PICTURE_SIZE = 52;
const CHECK_MARK_SIZE = 24;

interface PictureChoicesProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  onSelect(value: Value): void;
  getLabel(value: Value): string;
  renderPicture(value: Value): ReactNode;
  /** Sets how many choices share a line. A longer label still widens its choice. */
  minChoiceWidth: DimensionValue;
  /** Each choice has the test id `<testIDPrefix>-<value>`. */
  testIDPrefix: string;
}

/** A group of radio buttons, each with a picture above its label. */
export function PictureChoices<Value extends string>(props: PictureChoicesProps<Value>): ReactNode {
  const {
    label,
    values,
    selectedValue,
    onSelect,
    getLabel,
    renderPicture,
    minChoiceWidth,
    testIDPrefix,
  } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Card style={styles.choices}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Pressable
              key={value}
              role="radio"
              aria-checked={isSelected}
              testID={`${testIDPrefix}-${value}`}
              onPress={() => onSelect(value)}
              style={({ pressed }) => [
                styles.choice,
                { minWidth: minChoiceWidth },
                pressed && styles.pressedChoice,
                isSelected && styles.selectedChoice,
              ]}
            >
              <View style={styles.picture}>{renderPicture(value)}</View>
              <Text variant="caption">{getLabel(value)}</Text>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon
                    name="check"
                    size={CHECK_MARK_SIZE - SPACING.sm}
                    colour={COLOURS.onPrimary}
                  />
                </View>
              )}
            </Pressable>
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  label: { marginHorizontal: SPACING.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  choice: {
    flexGrow: 1,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card - SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  pressedChoice: { backgroundColor: COLOURS.recess },
  selectedChoice: { borderColor: COLOURS.primary, backgroundColor: TINTS.fern.surface, zIndex: 1 },
  picture: { width: CHOICE_PICTURE_SIZE, height: CHOICE_PICTURE_SIZE },
  checkMark: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.xs,
    width: CHECK_MARK_SIZE,
    height: CHECK_MARK_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: COLOURS.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
