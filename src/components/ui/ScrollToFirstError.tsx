import { useEffect } from 'react';

import { FormScrollContext } from '@/context/formScroll';
import { useRequiredContext } from '@/context/useRequiredContext';
import type { FormStatus } from '@/hooks/useValidatedForm';

/** After each invalid submit of `form`, scrolls the enclosing sheet or screen to the first error. */
export function ScrollToFirstError({ form }: { form: FormStatus }): null {
  const { scrollToFirstError } = useRequiredContext(FormScrollContext, 'FormScrollContext');
  const { invalidSubmitCount } = form;
  useEffect(() => {
    if (invalidSubmitCount === 0) return;
    // The new errors lengthen the content, which the native scroll view learns a frame later.
    const frameId = requestAnimationFrame(() => void scrollToFirstError());
    return () => cancelAnimationFrame(frameId);
  }, [invalidSubmitCount, scrollToFirstError]);
  return null;
}
