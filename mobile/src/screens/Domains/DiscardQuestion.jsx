import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { LeaveDialog } from '../../components/LeaveDialog';

/** Asks before going back would lose a typed name. */
export function DiscardQuestion({ hasText }) {
  const navigation = useNavigation();
  const [wayBack, setWayBack] = useState(null);

  usePreventRemove(hasText, ({ data: { action } }) => {
    // The added domain's screen replaces the form.
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setWayBack(action);
  });

  if (!wayBack) return null;
  return (
    <LeaveDialog
      question="domains:discard"
      onLeave={() => navigation.dispatch(wayBack)}
      onClose={() => setWayBack(null)}
    />
  );
}
