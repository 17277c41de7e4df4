import { defineResource } from '../defineResource';

/** The part of the `admin` resource about users and assignments. */
export const adminUsers = defineResource({
  en: {
    assignment: {
      hint: 'An operator gets a message for each new site, and loses access to a removed one at once.',
      selected: '{{count}} selected',
      added: '{{count}} to add',
      removed: '{{count}} to remove',
    },
    user: {
      title: 'User',
      create: 'Add user',
      edit: 'Edit user',
      search: 'Search by name, e-mail or phone',
      emptyTitle: 'No users yet',
      name: 'Name',
      language: 'Language',
      languageHint: 'For the e-mails that this user receives.',
      emailHint: 'For sign-in codes and alarms. Admins need one.',
      phoneHint: 'For sign-in without an e-mail: support reads out the code.',
      roleHints: {
        operator: 'Sees and operates assigned sites only.',
        admin: 'Sees every site, and manages sites, users and settings.',
      },
      selfDemotion: 'This is your own account. You lose access to Admin when you save.',
      ownAccount: 'This is your own account.',
      deactivated: 'Deactivated',
      noEmail: 'No e-mail address, so no alarm e-mails.',
      tracks: 'Tracks',
      tracksDescription: 'Inspection rounds and their replay',
      assignedSites: 'Assigned sites',
      assignSites: 'Assign sites',
      noSites: {
        operator: 'This operator sees no sites until you assign some.',
        admin: 'Admins see every site without being assigned.',
      },
      deactivation: {
        label: 'Deactivate user',
        question: 'Deactivate {{name}}?',
        confirm: 'Deactivate',
        consequences: [
          'The account is signed out at once and cannot sign in.',
          'Its sites are unassigned, and a track that is recording ends.',
          'History keeps the name. The account can be reactivated.',
        ],
      },
      reactivation: {
        label: 'Reactivate user',
        question: 'Reactivate {{name}}?',
        confirm: 'Reactivate',
        consequences: ['The account can sign in again.', 'Its earlier sites are not assigned again.'],
      },
    },
  },
  zh: {
    assignment: {
      hint: '分配后运维员会收到消息，取消后立即无法访问。',
      selected: '已选 {{count}} 项',
      added: '新增 {{count}} 项',
      removed: '移除 {{count}} 项',
    },
    user: {
      title: '用户',
      create: '添加用户',
      edit: '编辑用户',
      search: '按姓名、邮箱或手机号搜索',
      emptyTitle: '暂无用户',
      name: '姓名',
      language: '语言',
      languageHint: '该用户收到的邮件使用此语言。',
      emailHint: '用于接收登录验证码和报警邮件。管理员必填。',
      phoneHint: '没有邮箱时用于登录，验证码由技术支持电话告知。',
      roleHints: {
        operator: '只能查看和操作分配给自己的站点。',
        admin: '可查看全部站点，并管理站点、用户和设置。',
      },
      selfDemotion: '这是您自己的账号，保存后您将无法再进入“平台管理”。',
      ownAccount: '这是您自己的账号。',
      deactivated: '已停用',
      noEmail: '该用户未填写邮箱，收不到报警邮件。',
      tracks: '轨迹',
      tracksDescription: '巡检轨迹及回放',
      assignedSites: '负责站点',
      assignSites: '分配站点',
      noSites: {
        operator: '分配站点前，该运维员看不到任何站点。',
        admin: '管理员无需分配即可查看全部站点。',
      },
      deactivation: {
        label: '停用用户',
        question: '停用“{{name}}”？',
        confirm: '停用',
        consequences: [
          '该账号将立即退出，且无法再登录。',
          '其站点分配将被取消，正在记录的轨迹将结束。',
          '历史记录仍保留其姓名，之后可重新启用。',
        ],
      },
      reactivation: {
        label: '重新启用',
        question: '重新启用“{{name}}”？',
        confirm: '启用',
        consequences: ['该账号可再次登录。', '原有站点需要重新分配。'],
      },
    },
  },
});
