import { hasWork } from '@incident/core/posters/draft';
import { isAllSent, wasRefused, type KeptReport } from '@incident/core/posters/outbox';
import { useEffect, useState } from 'react';
import { CallFirst } from '../components/Emergency/CallFirst';
import { AppText } from '../components/kit/AppText';
import { Badge } from '../components/kit/Badge';
import { Card } from '../components/kit/Card';
import { confirm } from '../components/kit/confirm';
import { Loading } from '../components/kit/Loading';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { Row } from '../components/kit/Row';
import { useProblemText } from '../i18n/useProblemText';
import { useText } from '../i18n/useText';
import { leaveReceipt, showPoster } from './address';
import { draftIn, useKept } from './kept';
import { OwnReports } from './OwnReports';
import { Page } from './Page';
import { PosterCalls } from './PosterCalls';
import { PrivateLink } from './PrivateLink';
import { Questions } from './Questions';
import { backToDraft, forget, openReceipt, outbox } from './reports';
import { useTime } from './useTime';

type Props = { report: KeptReport };

function SendNow({ report, label, failure }: Props & { label: string; failure?: string }) {
  const [hasTried, setTried] = useState(false);
  const [isBusy, setBusy] = useState(false);
  function send() {
    setTried(true);
    setBusy(true);
    void outbox.deliver(report.receipt).then(() => setBusy(false));
  }
  return (
    <>
      <PillButton label={label} busy={isBusy || !report.problem} onPress={send} />
      {hasTried && !isBusy && failure && (
        <AppText role="alert" variant="caption">
          {failure}
        </AppText>
      )}
    </>
  );
}

function NotSent({ report }: Props) {
  const t = useText('guest');
  const common = useText('common');
  const describe = useProblemText();
  const isWriting = useKept((kept) => hasWork(draftIn(kept)));
  const { problem, written, token } = report;
  const isRefused = wasRefused(report);
  const isStranded = problem?.code === 'not_found';
  function edit() {
    backToDraft(report);
    leaveReceipt(token);
  }
  return (
    <>
      <Notice
        tone={isRefused ? 'danger' : 'warning'}
        icon="cloud-offline-outline"
        title={t('notSent')}
        text={
          isRefused ? `${isStranded ? t('stranded') : describe(problem)} ${t('textKept')}` : t('notSentWhy')
        }
      />
      <Card title={report.title}>
        {!!written?.draft.description && <AppText selectable>{written.draft.description}</AppText>}
        {!isStranded && (
          <SendNow
            report={report}
            label={t('sendNow')}
            failure={problem && !isRefused ? describe(problem) : undefined}
          />
        )}
        {isRefused && !isWriting && <PillButton variant="text" label={common('edit')} onPress={edit} />}
      </Card>
    </>
  );
}

function Received({ report }: Props) {
  const t = useText('guest');
  const words = useText('vocabulary');
  const describe = useProblemText();
  const { state, title, problem, unsentPhotos, refusedPhotos } = report;
  const { number, status, urgent } = state ?? {};
  const time = useTime();
  return (
    <>
      {problem && (
        <Notice tone="warning" text={problem.code === 'unreachable' ? t('outdated') : describe(problem)} />
      )}
      <Card gap="sm">
        <Notice tone="success" text={t('thanks')} />
        <Row wrap justify="space-between">
          <AppText variant="title" role="heading" aria-level={2}>
            {number ? t('number', { number }) : words('observationType.unsafe_situation')}
          </AppText>
          <Badge label={status ? words(`incidentStatus.${status}`) : t('received')} />
        </Row>
        {!!title && <AppText>{title}</AppText>}
        {urgent && (
          <Notice
            tone={urgent.seenAt ? 'info' : 'warning'}
            text={urgent.seenAt ? t('seen', { time: time(urgent.seenAt) }) : t('notSeen')}
          />
        )}
        {!number && !status && <AppText variant="caption">{t('noNumber')}</AppText>}
        {unsentPhotos.length > 0 && (
          <Notice tone="warning" text={t('photosWaiting', { number: unsentPhotos.length })} />
        )}
        {refusedPhotos.length > 0 && (
          <Notice tone="warning" text={t('photosRefused', { number: refusedPhotos.length })} />
        )}
      </Card>
      {!!number && <Questions report={report} />}
      <PrivateLink receipt={report.receipt} />
    </>
  );
}

/** A private link that opens nothing, or nothing yet. */
function NotOpened({ report }: Props) {
  const t = useText('guest');
  const common = useText('common');
  const describe = useProblemText();
  const { problem } = report;
  if (!problem) return <Loading />;
  return (
    <>
      <Notice tone="warning" text={problem.code === 'not_found' ? t('unknownLink') : describe(problem)} />
      {problem.code === 'unreachable' && <SendNow report={report} label={common('retry')} />}
    </>
  );
}

export function ReceiptPage({ receipt }: { receipt: string }) {
  const t = useText('guest');
  const report = useKept((kept) => kept[`report/${receipt}`]);
  useEffect(() => void (receipt && openReceipt(receipt)), [receipt]);
  if (!report) {
    return (
      <Page>
        {!receipt && <Notice text={t('unknownLink')} />}
        <OwnReports />
      </Page>
    );
  }

  const { state, written, token } = report;
  const isHurt = written?.draft.anyoneHurt === 'yes' && written.draft.kind !== 'unsafeSituation';
  const Standing = state ? Received : written ? NotSent : NotOpened;

  const remove = async () => {
    const text = t(isAllSent(report) || !written ? 'forgetWhy' : 'forgetUnsentWhy');
    if (!(await confirm({ title: `${t('forget')}?`, text, confirmLabel: t('forget'), danger: true }))) return;
    forget(report);
    leaveReceipt(token);
  };

  return (
    <Page token={token}>
      {isHurt && !state?.urgent?.seenAt && state?.status !== 'closed' && (
        <>
          <CallFirst />
          <PosterCalls token={token} />
        </>
      )}
      <Standing report={report} />
      {token && (
        <PillButton variant="secondary" icon="add" label={t('another')} onPress={() => showPoster(token)} />
      )}
      <PillButton variant="dangerText" label={t('forget')} onPress={() => void remove()} />
    </Page>
  );
}
