import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface AccordionProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function Accordion({
  title,
  description,
  leading,
  isInitiallyOpen = false,
  children,
}: AccordionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center gap-3 p-3.5"
      >
        {leading}
        <RowText title={title} description={description} />
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} color="ring" />
      </Touchable>
      {isOpen && (
        <FadeIn>
          <View className="gap-2 px-3.5 pb-3.5">{children}</View>
        </FadeIn>
      )}
    </View>
  );
}
