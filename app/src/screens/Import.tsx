import type { ImportReply } from '@incident/core/imports/protocol';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { CheckStep } from '../components/Import/CheckStep';
import { ResultStep } from '../components/Import/ResultStep';
import { StartStep } from '../components/Import/StartStep';

export function Import() {
  const [{ file, reply }, setStep] = useState<{ file?: DocumentPickerAsset; reply?: ImportReply }>({});
  const startOver = () => setStep({});
  if (reply) return <ResultStep reply={reply} onDone={startOver} />;
  if (file)
    return <CheckStep file={file} onImported={(result) => setStep({ reply: result })} onCancel={startOver} />;
  return <StartStep onPicked={(picked) => setStep({ file: picked })} />;
}
