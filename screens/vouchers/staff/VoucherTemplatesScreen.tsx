import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { ResourceList } from '../../../components/ResourceList';
import { Text } from '../../../components/Text';
import type { VoucherTemplate } from '../../../domain/vouchers/voucher';
import { useMallsOf } from '../../../hooks/malls/useMallsOf';
import { useVoucherTemplates } from '../../../hooks/vouchers/useVoucherTemplates';
import { describeLimits } from './describeLimits';
import { TemplateSheet } from './TemplateSheet';

function TemplateCard({ template, onPress }: { template: VoucherTemplate; onPress: () => void }) {
  const { t } = useTranslation();
  const { issued, totalLimit } = template;
  return (
    <Card onPress={onPress}>
      <Text variant="strong">{template.title}</Text>
      <Text variant="small">{useMallsOf(template.mallIds).names}</Text>
      <ProgressBar value={issued / totalLimit} label={t('vouchers.templates.issued', { issued, totalLimit })} />
      <Text variant="caption" color="textSecondary">
        {describeLimits(t, template)}
      </Text>
    </Card>
  );
}

export function VoucherTemplatesScreen() {
  const { t } = useTranslation();
  const templates = useVoucherTemplates();
  const [editing, setEditing] = useState<{ template?: VoucherTemplate } | null>(null);
  return (
    <>
      <ResourceList
        resource={templates}
        items={templates.items}
        keyOf={template => template.id}
        renderItem={template => <TemplateCard template={template} onPress={() => setEditing({ template })} />}
        empty={{ icon: 'confirmation-number', title: t('vouchers.templates.empty'), message: t('vouchers.templates.emptyMessage') }}
        footer={<Button icon="add" label={t('vouchers.templates.create')} onPress={() => setEditing({})} />}
      />
      {editing && <TemplateSheet {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
