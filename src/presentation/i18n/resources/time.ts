import { defineResource } from '../defineResource';

export const time = defineResource({
  en: {
    justNow: 'just now',
    ago: '{{duration}} ago',
    seconds: '{{count}} s',
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days: '{{count}} d',
    hourUnit: 'h',
    // date-fns format patterns
    patterns: { axisDay: 'MMM d', day: 'MMM d', date: 'MMM d, yyyy', month: 'MMMM yyyy' },
  },
  zh: {
    justNow: '刚刚',
    ago: '{{duration}}前',
    seconds: '{{count}} 秒',
    minutes: '{{count}} 分钟',
    hours: '{{count}} 小时',
    days: '{{count}} 天',
    hourUnit: '小时',
    patterns: { axisDay: 'M/d', day: 'M月d日', date: 'yyyy年M月d日', month: 'yyyy年M月' },
  },
});
