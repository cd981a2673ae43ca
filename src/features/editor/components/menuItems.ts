import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Copy from 'lucide-react-native/icons/copy';
import Crop from 'lucide-react-native/icons/crop';
import Eraser from 'lucide-react-native/icons/eraser';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link2 from 'lucide-react-native/icons/link-2';
import Move from 'lucide-react-native/icons/move';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Unlink2 from 'lucide-react-native/icons/unlink-2';
import type { LucideIcon } from '@/components/ui/Glyph';
import type { Box } from '@/domain/masks/boxes';
import { isEmptyDraft } from '@/domain/masks/draft';
import { rotate } from '@/domain/masks/edits';
import type { Editor } from '../hooks/useEditor';
import type { EditorState } from '../session/editorState';
import * as tools from '../session/tools';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  run: () => unknown;
  isHidden?: boolean;
  /** For what is often done twice in a row. */
  keepsMenu?: boolean;
}

export const imageMenu = (
  { session, view }: Editor,
  { markup, history }: EditorState,
): MenuItem[] => [
  {
    label: 'Rotate',
    icon: RotateCw,
    run: () => session.edit(rotate),
    keepsMenu: true,
  },
  { label: 'Crop', icon: Crop, run: () => tools.startCrop(session) },
  {
    label: 'Add a mask',
    icon: SquarePlus,
    run: () => tools.addBox(session, view.middleBox()),
  },
  {
    label: 'Select a mask',
    icon: SquareDashedMousePointer,
    run: () => tools.selectNext(session),
    isHidden: markup.masks.length + markup.covers.length === 0,
  },
  {
    label: 'Discard changes',
    icon: Eraser,
    run: () => tools.discardChanges(session).catch(session.showProblem),
    isHidden: isEmptyDraft(history.present),
  },
];

export const boxMenu = (
  { session }: Editor,
  { markup }: EditorState,
  box: Box,
): MenuItem[] => {
  const mask = markup.masks.find(({ id }) => id === box.maskId);
  return [
    {
      label: 'Preview',
      icon: Play,
      run: () =>
        session.setMode({ kind: 'previewing', box, isRevealed: false }),
      isHidden: !mask,
    },
    {
      label: 'Duplicate',
      icon: Copy,
      run: () => tools.duplicate(session, box),
    },
    {
      label: 'Join with another',
      icon: Link2,
      run: () => session.setMode({ kind: 'joining', box }),
      isHidden: !mask || markup.masks.length < 2,
    },
    {
      label: 'Split',
      icon: Unlink2,
      run: () => mask && tools.split(session, mask.id),
      isHidden: !mask?.moreRects.length,
    },
    {
      label: mask ? 'Cover without asking' : 'Ask as a question',
      icon: mask ? EyeOff : CircleQuestionMark,
      run: () => tools.toggleCover(session, box).catch(session.showProblem),
    },
    {
      label: 'Move and resize',
      icon: Move,
      run: () => session.setMode({ kind: 'nudging', box }),
    },
    {
      label: 'Deselect',
      icon: SquareDashedMousePointer,
      run: () => tools.select(session),
    },
  ];
};
