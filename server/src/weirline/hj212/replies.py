from weirline.hj212.frames import EDITION_2017, Frame, encode_frame, get_edition

INTERACTION_SYSTEM_CODE = "91"
HEARTBEAT_COMMAND = "9015"
NOTIFICATION_ACKNOWLEDGMENT = "9013"
DATA_ACKNOWLEDGMENT = "9014"
# The logger's own answers, which are never answered.
RESPONSE_COMMANDS = frozenset({"9011", "9012", NOTIFICATION_ACKNOWLEDGMENT, DATA_ACKNOWLEDGMENT})
# The standard's QN has 17 digits. The limit keeps a reply within the 4-digit frame length.
MAX_REQUEST_ID_LENGTH = 64


def build_reply(frame: Frame) -> bytes:
    """Return the encoded answer to an authenticated `frame`, or no bytes if it needs none."""
    if frame.command == HEARTBEAT_COMMAND:
        command = NOTIFICATION_ACKNOWLEDGMENT
    elif frame.requests_acknowledgment and frame.command not in RESPONSE_COMMANDS:
        command = DATA_ACKNOWLEDGMENT
    else:
        return b""
    header = {
        "QN": frame.header.get("QN", "")[:MAX_REQUEST_ID_LENGTH],
        "ST": INTERACTION_SYSTEM_CODE,
        "CN": command,
        "PW": frame.header["PW"],
        "MN": frame.header["MN"],
        "Flag": str(max(get_edition(frame.header), EDITION_2017) << 2),
    }
    return encode_frame({name: value for name, value in header.items() if value})
