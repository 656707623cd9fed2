from datetime import datetime

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import JSON, DateTime, String, Text, func
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    pass


db = SQLAlchemy(model_class=Base)


class Clip(Base):
    """The current audio of one key.

    A row outlives its direction's removal from the catalog, so a direction that returns gets its
    recording back.
    """

    __tablename__ = "clips"

    audio_key: Mapped[str] = mapped_column(Text, primary_key=True)
    sha256: Mapped[str] = mapped_column(String(64))
    byte_count: Mapped[int]
    duration_ms: Mapped[int]
    word_starts_ms: Mapped[list[int]] = mapped_column(JSON)
    # None for a recording, which `flask content build` never replaces.
    synthesis_settings: Mapped[str | None] = mapped_column(Text)

    @property
    def is_recording(self) -> bool:
        return self.synthesis_settings is None


class Release(Base):
    """One published manifest. Rows are never updated, and the one with the highest id is served."""

    __tablename__ = "releases"

    id: Mapped[int] = mapped_column(primary_key=True)
    content_version: Mapped[str] = mapped_column(String(64))
    manifest_json: Mapped[str] = mapped_column(Text)
    published_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=True), server_default=func.now()
    )
