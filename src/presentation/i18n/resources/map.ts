import { defineResource } from '../defineResource';

export const map = defineResource({
  en: {
    siteMap: 'Site map',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    fit: 'Recenter map',
    cluster: '{{count}} sites',
    clusterWithAlarms: '{{count}} sites, {{alarmCount}} in alarm',
    picker: {
      label: 'Location map',
      hint: 'Tap the map, or type the coordinates below.',
      pin: 'Chosen location',
      useCurrentPosition: 'Use current position',
      inaccurate: 'This position is only accurate to about {{accuracyM}} m. Tap the map to correct it.',
      failures: {
        denied: 'Weirline is not allowed to use your location.',
        disabled: 'Location is switched off on this phone. Switch it on and try again.',
        unavailable: 'No GPS signal. Move into the open and try again, or tap the map.',
      },
    },
  },
  zh: {
    siteMap: '站点地图',
    zoomIn: '放大',
    zoomOut: '缩小',
    fit: '回到全览',
    cluster: '{{count}} 个站点',
    clusterWithAlarms: '{{count}} 个站点，{{alarmCount}} 个报警',
    picker: {
      label: '位置地图',
      hint: '点击地图选点，或在下方输入经纬度。',
      pin: '已选位置',
      useCurrentPosition: '使用当前位置',
      inaccurate: '当前定位误差约 {{accuracyM}} 米，可点击地图修正。',
      failures: {
        denied: '清堰未获得定位权限。',
        disabled: '手机定位服务已关闭，请开启后重试。',
        unavailable: '没有 GPS 信号，请到开阔处重试，或点击地图选点。',
      },
    },
  },
});
