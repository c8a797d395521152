import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

type ViewRef = ComponentRef<typeof View>;

/** How much of a tall section stays above its closing error message, in points. */
const ERROR_CONTEXT_HEIGHT = 320;

interface FormSection {
  fieldNames: readonly string[];
  content: ReactNode;
  /** The section can be taller than the screen, and shows its error at the end. */
  isTall?: boolean;
}

interface FormSectionsProps {
  sections: readonly FormSection[];
  /** Called after a failed submit, with the scroll offset that shows the first error. */
  onInvalidSection: (offsetY: number) => void;
}

/** Lays out the sections of the enclosing FormProvider's form. */
export function FormSections({ sections, onInvalidSection }: FormSectionsProps): ReactNode {
  const { errors, submitCount } = useFormState();
  const containerRef = useRef<ViewRef>(null);
  const sectionRefs = useRef<(ViewRef | null)[]>([]);

  const reportInvalidSection = useEffectEvent(() => {
    const index = sections.findIndex(({ fieldNames }) => fieldNames.some((name) => errors[name]));
    if (index === -1 || !containerRef.current) return;
    sectionRefs.current[index]?.measureLayout(containerRef.current, (_left, top, _width, height) =>
      onInvalidSection(sections[index]?.isTall ? top + height - ERROR_CONTEXT_HEIGHT : top),
    );
  });
  useEffect(() => {
    if (submitCount > 0) reportInvalidSection();
  }, [submitCount]);

  return (
    <View ref={containerRef} className="gap-6">
      {sections.map(({ fieldNames, content }, index) => (
        <View
          key={fieldNames.join()}
          ref={(view) => {
            sectionRefs.current[index] = view;
          }}
          className="gap-4"
        >
          {content}
        </View>
      ))}
    </View>
  );
}
