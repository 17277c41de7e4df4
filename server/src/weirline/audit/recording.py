"""Writes audit entries for the ORM changes of an authenticated request, in the same transaction.

Core statements bypass the flush, so audited columns must be changed through the ORM.
"""

from collections.abc import Iterator
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import event, insert, inspect
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, UOWTransaction

from weirline.audit.models import AuditAction, AuditEntry
from weirline.audit.rules import RULES_BY_MODEL, AuditRule, ColumnValues
from weirline.database import Base


def set_audit_actor(session: AsyncSession, actor_id: UUID, now: datetime) -> None:
    """Attribute the session's changes to `actor_id`. A session without an actor records nothing."""
    session.info["audit_context"] = {"actor_id": actor_id, "at": now}


@event.listens_for(Session, "after_flush")
def record_changes(session: Session, flush_context: UOWTransaction) -> None:
    # During after_flush, new records have their IDs and attribute history is not yet reset.
    audit_context = session.info.get("audit_context")
    if audit_context is None:
        return
    entries = [
        audit_context | entry
        for model, old_row, new_row in list_changed_rows(session)
        for rule in RULES_BY_MODEL[model]
        if (entry := build_entry(rule, old_row, new_row))
    ]
    if entries:
        session.connection().execute(insert(AuditEntry), entries)


def list_changed_rows(session: Session) -> Iterator[tuple[type[Base], ColumnValues, ColumnValues]]:
    """Yield the model, old values and new values of each audited record. An absent row is empty."""
    new_records, deleted_records = session.new, session.deleted
    for record in [*new_records, *session.dirty, *deleted_records]:
        if type(record) in RULES_BY_MODEL:
            yield (
                type(record),
                {} if record in new_records else get_old_values(record),
                {} if record in deleted_records else inspect(record).dict,
            )


def get_old_values(record: Base) -> ColumnValues:
    return {
        attribute.key: next(iter(attribute.history.non_added()), None) for attribute in inspect(record).attrs
    }


def build_entry(rule: AuditRule, old_row: ColumnValues, new_row: ColumnValues) -> dict[str, Any] | None:
    """Return the columns of the AuditEntry for `rule`, or None if its subject did not change."""
    old_values = old_row if rule.is_present(old_row) else {}
    new_values = new_row if rule.is_present(new_row) else {}
    changes = list_changes(rule, old_values, new_values)
    action: AuditAction
    if new_values and not old_values:
        action = "created"
    elif old_values and not new_values:
        action = "deleted"
    elif changes or any(old_values.get(name) != new_values.get(name) for name in rule.unlisted_columns):
        action = "updated"
    else:
        return None
    row = new_row or old_row
    return {
        "action": action,
        "subject_type": rule.subject_type,
        "subject_id": rule.subject_id_column and row[rule.subject_id_column],
        "site_id": rule.site_id_column and row[rule.site_id_column],
        "changes": changes,
    }


def list_changes(rule: AuditRule, old_values: ColumnValues, new_values: ColumnValues) -> list[dict[str, Any]]:
    changes = []
    for field in rule.fields:
        old_value, new_value = serialize_value(old_values.get(field)), serialize_value(new_values.get(field))
        if old_value != new_value:
            changes.append(
                {"field": field, "old_value": old_value, "new_value": new_value, "is_secret": False}
            )
    for field in rule.secret_fields:
        if old_values.get(field) != new_values.get(field):
            changes.append({"field": field, "old_value": None, "new_value": None, "is_secret": True})
    return changes


def serialize_value(value: object) -> object:
    """Convert `value` to JSON. Empty text means "not set", like NULL."""
    return None if value == "" else to_jsonable_python(value)
