import { defineResource } from '../defineResource';

export const escalation = defineResource({
  en: {
    title: 'E-mail delivery',
    rules: {
      title: 'Alarm e-mails',
      critical: 'Operators get critical alarms at once.',
      unacknowledged:
        'An alarm not acknowledged within {{minutes}} min goes to them and all admins, and a critical one again every hour.',
    },
    test: {
      name: 'Test e-mail',
      send: 'Send test e-mail',
      sent: 'Sent to {{recipient}}. If it does not arrive, look in the spam folder.',
      failed: 'Not sent. Ask whoever runs the server to check its SMTP settings. Cause: {{error}}',
    },
    retrying_one: '1 alarm e-mail could not be sent. It is tried again every minute.',
    retrying_other: '{{count}} alarm e-mails could not be sent. They are tried again every minute.',
    history: 'Last 30 days',
    views: {
      all: {
        label: 'All',
        empty: 'No e-mails yet',
        emptyHint: 'Send a test e-mail to check that alarms can reach you.',
      },
      failures: {
        label: 'Failures',
        empty: 'No failures',
        emptyHint: 'An e-mail that cannot be sent appears here with its cause.',
      },
    },
    statuses: { sent: 'Sent', retrying: 'Retrying', failed: 'Not sent' },
    alarmCount_one: '1 alarm',
    alarmCount_other: '{{count}} alarms',
    attemptCount: '{{count}} attempts',
    error: 'Cause: {{error}}',
    earlierError: 'Delayed by: {{error}}',
    noLongerNeeded: 'Not tried again: the alarms were handled, or this person no longer receives them.',
    timeline: {
      critical: 'Critical alarm e-mail',
      unacknowledged: 'Escalated by e-mail',
      reminder: 'Hourly reminder e-mail',
      sentTo: 'Sent to {{names}}',
      sentRepeatedlyTo: 'Sent {{count}} times to {{names}}',
      pendingFor: 'Not yet sent to {{names}}',
      nameSeparator: ', ',
      loadFailed: 'Could not load who was e-mailed.',
    },
  },
  zh: {
    title: '邮件发送',
    rules: {
      title: '报警邮件',
      critical: '严重报警立即发给站点运维员。',
      unacknowledged:
        '报警 {{minutes}} 分钟内无人确认时，发给运维员和全部管理员；严重报警此后每小时提醒一次。',
    },
    test: {
      name: '测试邮件',
      send: '发送测试邮件',
      sent: '已发送至 {{recipient}}。如未收到，请查看垃圾邮件。',
      failed: '发送失败，请联系服务器维护人员检查 SMTP 设置。原因：{{error}}',
    },
    retrying_other: '{{count}} 封报警邮件发送失败，系统每分钟重试一次。',
    history: '最近 30 天',
    views: {
      all: { label: '全部', empty: '暂无邮件', emptyHint: '发送一封测试邮件，确认能收到报警。' },
      failures: { label: '失败记录', empty: '没有失败记录', emptyHint: '发送失败的邮件及原因会显示在这里。' },
    },
    statuses: { sent: '已发送', retrying: '重试中', failed: '未发送' },
    alarmCount_other: '{{count}} 条报警',
    attemptCount: '尝试 {{count}} 次',
    error: '原因：{{error}}',
    earlierError: '延迟原因：{{error}}',
    noLongerNeeded: '不再重试：报警已处理，或此人已不再接收这些报警。',
    timeline: {
      critical: '严重报警邮件',
      unacknowledged: '超时未确认，邮件上报',
      reminder: '每小时邮件提醒',
      sentTo: '已发给{{names}}',
      sentRepeatedlyTo: '已发送 {{count}} 次：{{names}}',
      pendingFor: '等待发送：{{names}}',
      nameSeparator: '、',
      loadFailed: '邮件记录加载失败。',
    },
  },
});
