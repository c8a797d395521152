import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

type ViewRef = ComponentRef<typeof View>;

interface FormSectionsProps {
  sections: readonly { fieldNames: readonly string[]; content: ReactNode }[];
  /** Called after a failed submit, with the offset of the first section that has an error. */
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
    sectionRefs.current[index]?.measureLayout(containerRef.current, (_left, top) =>
      onInvalidSection(top),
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
