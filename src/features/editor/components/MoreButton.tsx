import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { RoundButton } from '@/components/ui/RoundButton';
import type { ImageSession } from '../session/imageSession';

interface Props {
  session: ImageSession;
}

export const MoreButton = ({ session: { store } }: Props): ReactElement => {
  const isOpen = useStore(store, (state) => state.isMenuOpen);
  return (
    <RoundButton
      icon={Ellipsis}
      label="More tools"
      aria-expanded={isOpen}
      color={isOpen ? 'gold' : 'text'}
      fill={isOpen ? 'goldFill' : 'clear'}
      onPress={() => store.setState({ isMenuOpen: !isOpen })}
    />
  );
};
