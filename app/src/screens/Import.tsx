import type { ImportReply } from '@incident/core/imports/protocol';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { CheckStage } from '../components/Import/CheckStage';
import { ResultStage } from '../components/Import/ResultStage';
import { StartStage } from '../components/Import/StartStage';

export function Import() {
  const [{ file, reply }, setStep] = useState<{ file?: DocumentPickerAsset; reply?: ImportReply }>({});
  const startOver = () => setStep({});
  if (reply) return <ResultStage reply={reply} onDone={startOver} />;
  if (file)
    return (
      <CheckStage file={file} onImported={(result) => setStep({ reply: result })} onCancel={startOver} />
    );
  return <StartStage onPicked={(picked) => setStep({ file: picked })} />;
}
