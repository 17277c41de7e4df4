import { defineResource } from '../defineResource';

export const forms = defineResource({
  en: {
    notAnInteger: 'Enter a whole number.',
    outOfRange: 'Enter a number from {{min}} to {{max}}.',
    hasErrors: 'Not saved. Correct the marked fields.',
  },
  zh: {
    notAnInteger: '请输入整数。',
    outOfRange: '请输入 {{min}} 至 {{max}} 之间的数字。',
    hasErrors: '尚未保存，请修改标出的内容。',
  },
});
