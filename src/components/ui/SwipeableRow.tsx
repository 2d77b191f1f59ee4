import type { PropsWithChildren, ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 72;

interface Props extends PropsWithChildren {
  onDelete: () => void;
}

/** Slides in beside the row, because rows are transparent and cannot cover it. */
function DeleteAction({
  translation,
  onDelete,
}: Props & { translation: SharedValue<number> }): ReactElement {
  const { t } = useTranslation();
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get() + ACTION_WIDTH }],
  }));
  return (
    <Animated.View style={[{ flex: 1 }, style]}>
      <Touchable
        accessibilityLabel={t('common.delete')}
        onPress={() => onDelete()}
        className="my-1 ml-3 flex-1 items-center justify-center rounded-xl bg-dangerTint"
      >
        <Icon name="trash" color="danger" />
      </Touchable>
    </Animated.View>
  );
}

/** Reveals Delete on a swipe to the left. The row's edit sheet is the visible alternative. */
export function SwipeableRow({ onDelete, children }: Props): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, translation) => (
        <View style={{ width: ACTION_WIDTH }}>
          {isRevealed && <DeleteAction translation={translation} onDelete={onDelete} />}
        </View>
      )}
    >
      <View style={{ pointerEvents: isRevealed ? 'none' : 'auto' }}>{children}</View>
    </Swipeable>
  );
}
