import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ResourceList } from '../../components/ResourceList';
import { SearchBar } from '../../components/SearchBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import type { AuditEntry } from '../../domain/reports/reports';
import { useDebouncedText } from '../../hooks/data/useDebouncedText';
import { useMall } from '../../hooks/malls/useMall';
import { useProgramme } from '../../hooks/programme/useProgramme';
import { useAuditLog, useReportFilter } from '../../hooks/reports/useReports';
import { ReportControls } from './ReportControls';

const joined = (...parts: (string | null)[]) => parts.filter(Boolean).join(' · ');

function EntryCard({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const when = useFormat().dateTime(entry.at, useProgramme().timeZone);
  const malls = useMall().malls.filter(({ id }) => entry.mallIds.includes(id));
  const about = joined(entry.subject, ...entry.facts);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="caption" color="textSecondary">
          {joined(when, ...malls.map(({ name }) => name))}
        </Text>
        <Text variant="strong">{entry.text}</Text>
        {entry.memberName ? <Text variant="small">{t('reports.audit.member', { name: entry.memberName })}</Text> : null}
        {about ? <Text variant="small">{about}</Text> : null}
      </Stack>
      <Divider />
      <Text variant="small" color="textSecondary">
        {t('reports.audit.by', { name: joined(entry.staffName, entry.staffAddress) })}
      </Text>
    </Card>
  );
}

export function AuditScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useReportFilter();
  const filter = { ...chosen, q: useDebouncedText(typed).trim() || undefined };
  const log = useAuditLog(filter);
  return (
    <ResourceList
      header={
        <>
          <SearchBar label={t('reports.audit.search')} value={typed} onChange={setTyped} />
          <ReportControls report="audit" filter={filter} onChange={setChosen} />
        </>
      }
      isReadOnly
      resource={log}
      items={log.items}
      keyOf={entry => entry.id}
      empty={
        filter.q
          ? { icon: 'search-off', title: t('reports.audit.noMatch'), message: t('reports.audit.noMatchMessage') }
          : { icon: 'history', title: t('reports.audit.empty'), message: t('reports.emptyMessage') }
      }
      renderItem={entry => <EntryCard entry={entry} />}
    />
  );
}
