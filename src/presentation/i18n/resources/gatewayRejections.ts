import { defineResource } from '../defineResource';

/** The cause and fix of each rejection reason. The keys are the server's values. */
export const gatewayRejections = defineResource({
  en: {
    invalid_report: {
      cause: 'Report has the wrong shape',
      fix: 'Send an object in which readings and deviceStates are objects, as in the example.',
    },
    unknown_field: {
      cause: 'Unknown field in the report',
      fix: 'Only at, readings and deviceStates are allowed. Put values inside readings.',
    },
    missing_time: {
      cause: 'Time is missing',
      fix: 'Give each report of a batch its “at”, or each HJ 212 packet its DataTime.',
    },
    invalid_time: {
      cause: 'Time cannot be read',
      fix: 'Send RFC 3339 or epoch time, or for HJ 212 a DataTime of YYYYMMDDhhmmss.',
    },
    time_in_future: {
      cause: 'Clock is more than 5 minutes ahead',
      fix: 'Correct the gateway’s clock and time zone.',
    },
    time_too_old: {
      cause: 'Time is more than a year ago',
      fix: 'The gateway’s clock has probably reset. Set it and check its battery.',
    },
    unknown_point: {
      cause: 'No point has this code',
      fix: 'Add a point with this code, or correct the code on the gateway. Letter case matters.',
    },
    unknown_device: {
      cause: 'No device has this code',
      fix: 'Add a device with this code, or correct the code on the gateway. Letter case matters.',
    },
    invalid_value: { cause: 'Value is not a number', fix: 'Send a number such as 6.5, without a unit.' },
    value_too_large: {
      cause: 'Value is implausibly large',
      fix: 'Check the register’s address, byte order and scaling.',
    },
    invalid_state: {
      cause: 'Device state is not recognized',
      fix: 'Send running, stopped, fault or unknown.',
    },
    wrong_password: {
      cause: 'Logger sent a wrong password',
      fix: 'Make the logger’s PW and the password bound here the same.',
    },
    invalid_frame: {
      cause: 'Frame has no command code',
      fix: 'Select the standard HJ 212 protocol on the logger.',
    },
    invalid_frame_length: {
      cause: 'Frame has the wrong length',
      fix: 'A few are normal on a weak signal. If all frames fail, contact the logger’s maker.',
    },
    invalid_crc: {
      cause: 'Frame failed its CRC check',
      fix: 'A few are normal on a weak signal. If all frames fail, select the HJ 212 CRC on the logger.',
    },
    encrypted_frame: {
      cause: 'Encrypted frames are not supported',
      fix: 'Turn off SM4 encryption on the logger, and use a private APN or VPN.',
    },
    flag_stopped: {
      cause: 'Instrument is stopped (F)',
      fix: 'Its values are not stored until it runs again.',
    },
    flag_maintenance: {
      cause: 'Instrument is under maintenance (M)',
      fix: 'Leave maintenance mode when the work is done.',
    },
    flag_manual: {
      cause: 'Value was entered by hand (S)',
      fix: 'Only measured values are stored. Return the instrument to automatic.',
    },
    flag_fault: {
      cause: 'Instrument reports a fault (D)',
      fix: 'Check the instrument. Its values are not stored meanwhile.',
    },
    flag_calibration: {
      cause: 'Instrument is calibrating (C)',
      fix: 'Values are stored again when the calibration ends.',
    },
    flag_communication: {
      cause: 'Logger cannot reach the instrument (B)',
      fix: 'Check the instrument’s power, cable and address.',
    },
    flag_unknown: {
      cause: 'Value has an unknown data flag',
      fix: 'Only values flagged N or T are stored. Look up the flag in the logger’s manual.',
    },
  },
  zh: {
    invalid_report: {
      cause: '上报格式不正确',
      fix: '请按示例发送对象，readings 和 deviceStates 也须为对象。',
    },
    unknown_field: {
      cause: '上报含未知字段',
      fix: '只能使用 at、readings 和 deviceStates，数值请放在 readings 中。',
    },
    missing_time: { cause: '缺少时间', fix: '批量上报的每一条都须带 at；HJ 212 的每个分包都须带 DataTime。' },
    invalid_time: {
      cause: '时间无法识别',
      fix: '请使用 RFC 3339 或时间戳；HJ 212 的 DataTime 格式为 YYYYMMDDhhmmss。',
    },
    time_in_future: { cause: '时钟快了 5 分钟以上', fix: '请校准网关的时间和时区。' },
    time_too_old: { cause: '时间早于一年前', fix: '网关时钟可能已复位，请校时并检查时钟电池。' },
    unknown_point: {
      cause: '没有该编码的测点',
      fix: '请添加该编码的测点，或修改网关上的编码（区分大小写）。',
    },
    unknown_device: {
      cause: '没有该编码的设备',
      fix: '请添加该编码的设备，或修改网关上的编码（区分大小写）。',
    },
    invalid_value: { cause: '数值不是数字', fix: '请发送 6.5 这样的数字，不带单位。' },
    value_too_large: { cause: '数值大得异常', fix: '请检查寄存器地址、字节序和倍率。' },
    invalid_state: { cause: '设备状态无法识别', fix: '请发送 running、stopped、fault 或 unknown。' },
    wrong_password: { cause: '数采仪密码错误', fix: '请将数采仪的 PW 与此处绑定的密码改为一致。' },
    invalid_frame: { cause: '报文缺少命令编码', fix: '请在数采仪上选择标准 HJ 212 协议。' },
    invalid_frame_length: {
      cause: '报文长度不符',
      fix: '信号弱时偶尔出现属正常；若全部失败，请联系数采仪厂家。',
    },
    invalid_crc: {
      cause: '报文 CRC 校验失败',
      fix: '信号弱时偶尔出现属正常；若全部失败，请在数采仪上选择 HJ 212 校验方式。',
    },
    encrypted_frame: { cause: '不支持加密报文', fix: '请关闭数采仪的 SM4 加密，并使用专网 APN 或 VPN。' },
    flag_stopped: { cause: '仪器停运（F）', fix: '仪器恢复运行前，数值不会保存。' },
    flag_maintenance: { cause: '仪器维护中（M）', fix: '维护完成后请退出维护状态。' },
    flag_manual: { cause: '手工输入的数值（S）', fix: '只保存实测值，请将仪器切回自动测量。' },
    flag_fault: { cause: '仪器故障（D）', fix: '请检查仪器，故障期间的数值不会保存。' },
    flag_calibration: { cause: '仪器校准中（C）', fix: '校准结束后恢复保存。' },
    flag_communication: { cause: '数采仪与仪器通讯异常（B）', fix: '请检查仪器的供电、接线和通讯地址。' },
    flag_unknown: { cause: '数据标记无法识别', fix: '只保存标记为 N 或 T 的数值，请查阅数采仪说明书。' },
  },
});
