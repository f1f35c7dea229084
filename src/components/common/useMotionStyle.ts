import { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

export const TRANSITION_DURATION_MS = 200;

const MOTION_STYLES = {
  slideIn: {
    animationName: { from: { transform: [{ translateY: 48 }] } },
    animationDuration: TRANSITION_DURATION_MS,
    animationTimingFunction: 'ease-out',
  },
  pulse: {
    animationName: { to: { opacity: 0.45 } },
    animationDuration: 900,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
  resize: { transitionProperty: 'width', transitionDuration: TRANSITION_DURATION_MS },
} satisfies Record<string, CSSStyle>;

type MotionStyles = typeof MOTION_STYLES;

/** Returns the style that animates an `Animated.View`, or nothing if the system reduces motion. */
export function useMotionStyle<Name extends keyof MotionStyles>(
  name: Name,
): MotionStyles[Name] | undefined {
  return useReducedMotion() ? undefined : MOTION_STYLES[name];
}
