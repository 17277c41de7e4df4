from datetime import datetime


def parse_time(text):
    return datetime.fromisoformat(text)


def build_level_report(at, value):
    return {"at": at.isoformat(), "readings": {"level": value}}


def build_state_report(at, state):
    return {"at": at.isoformat(), "deviceStates": {"pump1": state}}
