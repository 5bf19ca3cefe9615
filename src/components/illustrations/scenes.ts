import type { brandColors } from '../../theme';
import type { FoxExpression } from './FoxHead';

/** `paper`, `line` and `muted` follow the theme. */
export type SceneColor = keyof typeof brandColors | 'paper' | 'line' | 'muted';

export interface Shape {
  path: string;
  color: SceneColor;
  /** Strokes the path instead of filling it. */
  strokeWidth?: number;
  transform?: string;
}

interface Scene {
  expression: FoxExpression;
  /** What stands beside the fox, in the right half of a 240 × 180 coordinate system. */
  shapes: Shape[];
}

function fillPath(path: string, color: SceneColor): Shape {
  return { path, color };
}

function strokePath(path: string, color: SceneColor, strokeWidth = 5): Shape {
  return { path, color, strokeWidth };
}

function fillCircle(x: number, y: number, radius: number, color: SceneColor): Shape {
  const halfTurn = `a${radius} ${radius} 0 1 0`;
  return fillPath(
    `M${x - radius} ${y}${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0z`,
    color,
  );
}

function fillBox(x: number, y: number, width: number, height: number, color: SceneColor): Shape {
  const corner = 'a6 6 0 0 1';
  const topAndRight = `h${width - 12}${corner} 6 6v${height - 12}${corner} -6 6`;
  const bottomAndLeft = `h${12 - width}${corner} -6 -6v${12 - height}${corner} 6 -6`;
  return fillPath(`M${x + 6} ${y}${topAndRight}${bottomAndLeft}z`, color);
}

export const scenes = {
  welcome: {
    expression: 'neutral',
    shapes: [
      fillPath('M124 160l44-62 18 24 10-12 36 50z', 'paper'),
      fillPath('M168 98l-13 18.3 9-3 5 7 5-7 7 2z', 'line'),
      fillPath('M168 46h44l-10 14 10 14h-44z', 'orange'),
      strokePath('M168 44v54', 'muted', 4),
    ],
  },
  projects: {
    expression: 'neutral',
    shapes: [
      fillBox(126, 52, 104, 92, 'paper'),
      strokePath('M136 64h10', 'blue'),
      strokePath('M168 64h10', 'yellow'),
      strokePath('M200 64h10', 'green'),
      fillBox(133, 73, 26, 18, 'line'),
      fillBox(133, 95, 26, 18, 'line'),
      fillBox(133, 117, 26, 18, 'line'),
      fillBox(165, 73, 26, 18, 'line'),
      fillBox(197, 73, 26, 18, 'line'),
      { ...fillBox(178, 100, 36, 24, 'orange'), transform: 'rotate(-10 196 112)' },
      strokePath('M186 110l18-3.2M187.3 117l10-1.8', 'cream', 3),
    ],
  },
  tasks: {
    expression: 'happy',
    shapes: [
      fillBox(134, 48, 86, 108, 'paper'),
      fillBox(159, 41, 36, 15, 'orange'),
      fillCircle(153, 78, 8, 'green'),
      fillCircle(153, 104, 8, 'green'),
      { ...fillCircle(153, 130, 7, 'muted'), strokeWidth: 2 },
      strokePath('M149.5 78l2.5 3 5-6M149.5 104l2.5 3 5-6', 'charcoal', 2),
      strokePath('M171 78h35M171 104h26M171 130h32', 'line'),
    ],
  },
  chat: {
    expression: 'happy',
    shapes: [
      fillPath(
        'M144 38h62a12 12 0 0 1 12 12v20a12 12 0 0 1-12 12h-62l-17 9 5-17V50a12 12 0 0 1 12-12z',
        'orange',
      ),
      strokePath('M148 53h54M148 67h34', 'cream'),
      fillPath(
        'M164 98h48a12 12 0 0 1 12 12v18l5 15-17-7h-48a12 12 0 0 1-12-12v-14a12 12 0 0 1 12-12z',
        'paper',
      ),
      ...[173, 188, 203].map((x) => fillCircle(x, 117, 4, 'muted')),
    ],
  },
  docs: {
    expression: 'neutral',
    shapes: [
      { ...fillBox(146, 46, 76, 100, 'line'), transform: 'rotate(9 184 96)' },
      fillBox(132, 48, 80, 106, 'paper'),
      fillPath('M190 47h13v25l-6.5-6-6.5 6z', 'orange'),
      strokePath('M145 65h30', 'muted', 7),
      strokePath('M144 83h54M144 95h40', 'line'),
      fillBox(142, 107, 60, 37, 'blue'),
      fillCircle(189, 118, 5, 'cream'),
      fillPath('M148 144l17-22 11 14 6-6 14 14z', 'cream'),
    ],
  },
  search: {
    expression: 'neutral',
    shapes: [
      strokePath('M196 116l24 30', 'rust', 13),
      fillCircle(172, 86, 36, 'paper'),
      { ...fillCircle(172, 86, 36, 'orange'), strokeWidth: 8 },
      strokePath('M156 74h32M156 87h22M156 100h28', 'line'),
    ],
  },
  inbox: {
    expression: 'asleep',
    shapes: [
      fillCircle(180, 142, 10, 'darkOrange'),
      fillCircle(180, 70, 6, 'darkOrange'),
      fillPath('M142 140v-6l11-15V98a27 27 0 0 1 54 0v21l11 15v6z', 'yellow'),
      strokePath('M164 100a16 16 0 0 1 10-16', 'cream', 4),
      strokePath('M128 50h9l-9 11h9M146 28h13l-13 16h13', 'muted', 3),
    ],
  },
  automations: {
    expression: 'happy',
    shapes: [
      strokePath('M146 72v22a6 6 0 0 0 6 6h52a6 6 0 0 1 6 6v22', 'muted', 2),
      fillBox(130, 44, 70, 28, 'paper'),
      fillBox(156, 128, 70, 28, 'paper'),
      fillCircle(145, 58, 6, 'yellow'),
      fillCircle(171, 142, 6, 'green'),
      strokePath('M160 58h28M186 142h28', 'line'),
      fillCircle(178, 100, 20, 'orange'),
      fillPath('M181 86l-13 17h9l-2 12 13-18h-9z', 'cream'),
    ],
  },
  fields: {
    expression: 'neutral',
    shapes: [
      fillBox(130, 56, 96, 88, 'paper'),
      strokePath('M144 76h68M144 100h68M144 124h68', 'line'),
      fillCircle(194, 76, 8, 'orange'),
      fillCircle(160, 100, 8, 'blue'),
      fillCircle(182, 124, 8, 'green'),
    ],
  },
  members: {
    expression: 'happy',
    shapes: [
      fillBox(130, 46, 88, 32, 'paper'),
      fillBox(140, 84, 88, 32, 'paper'),
      fillCircle(147, 62, 9, 'blue'),
      fillCircle(157, 100, 9, 'green'),
      strokePath('M166 62h38M176 100h30', 'line'),
      fillCircle(166, 140, 16, 'orange'),
      strokePath('M159 140h14M166 133v14', 'cream', 3.5),
    ],
  },
  files: {
    expression: 'neutral',
    shapes: [
      fillPath('M132 154V78a6 6 0 0 1 6-6h24l8 10h44a6 6 0 0 1 6 6v66z', 'rust'),
      fillBox(152, 54, 56, 72, 'paper'),
      strokePath('M164 70h32M164 83h20', 'line'),
      fillBox(130, 98, 92, 60, 'orange'),
      strokePath('M144 144h20', 'cream'),
    ],
  },
  trash: {
    expression: 'happy',
    shapes: [
      fillPath('M146 86h66l-6 66a6 6 0 0 1-6 6h-42a6 6 0 0 1-6-6z', 'paper'),
      strokePath('M165 102l2 40M179 102v40M193 102l-2 40', 'line'),
      strokePath('M142 78h74M168 76V66h22v10', 'orange', 7),
    ],
  },
  offline: {
    expression: 'asleep',
    shapes: [
      fillPath('M152 116a21 21 0 0 1-2-42 30 30 0 0 1 57-3 23 23 0 0 1-1 45z', 'paper'),
      strokePath('M150 48l62 80', 'yellow', 6),
    ],
  },
  error: {
    expression: 'wincing',
    shapes: [
      fillPath('M180 72l42 76h-84z', 'yellow'),
      strokePath('M180 72l42 76h-84z', 'yellow', 12),
      strokePath('M180 96v24', 'charcoal', 8),
      fillCircle(180, 136, 5, 'charcoal'),
    ],
  },
} satisfies Record<string, Scene>;
