import { defineResource } from '../defineResource';

export const trend = defineResource({
  en: {
    title: 'Trend',
    point: 'Point',
    ranges: { '24h': '24 h', '7d': '7 d', '30d': '30 d' },
    chart: 'Trend chart',
    thresholds: { high: 'High {{value}}', low: 'Low {{value}}' },
    min: 'Min',
    average: 'Average',
    max: 'Max',
    export: 'Export readings as CSV',
    noReadings: 'No readings in this range',
    noReadingsDescription: 'Try another range or point.',
    noPoints: 'No points yet',
    noPointsDescription: 'Trends appear once an admin adds a point to this site.',
  },
  zh: {
    title: '趋势',
    point: '测点',
    ranges: { '24h': '24 小时', '7d': '7 天', '30d': '30 天' },
    chart: '趋势图',
    thresholds: { high: '上限 {{value}}', low: '下限 {{value}}' },
    min: '最小值',
    average: '平均值',
    max: '最大值',
    export: '导出数据（CSV）',
    noReadings: '该时段没有数据',
    noReadingsDescription: '请尝试其他时段或测点。',
    noPoints: '尚未配置测点',
    noPointsDescription: '管理员为该站点添加测点后，即可查看趋势。',
  },
});
