"""Count active bookings with a trigger, so that no write can pass an event's capacity or quotas"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION add_to_booking_counts(booking bookings, delta integer) RETURNS void AS $$
        BEGIN
            UPDATE events
            SET active_booking_count = active_booking_count + delta,
                gender_booking_counts = CASE
                    WHEN booking.quota_gender IS NULL THEN gender_booking_counts
                    ELSE gender_booking_counts || jsonb_build_object(
                        booking.quota_gender,
                        coalesce((gender_booking_counts ->> booking.quota_gender)::int, 0) + delta
                    )
                END
            WHERE id = booking.event_id;
        END
        $$ LANGUAGE plpgsql;

        CREATE FUNCTION count_active_bookings() RETURNS trigger AS $$
        BEGIN
            IF (OLD.is_active, OLD.event_id, OLD.quota_gender)
                IS DISTINCT FROM (NEW.is_active, NEW.event_id, NEW.quota_gender)
            THEN
                IF OLD.is_active THEN
                    PERFORM add_to_booking_counts(OLD, -1);
                END IF;
                IF NEW.is_active THEN
                    PERFORM add_to_booking_counts(NEW, 1);
                END IF;
            END IF;
            RETURN NULL;
        END
        $$ LANGUAGE plpgsql;

        CREATE TRIGGER count_active_bookings
        AFTER INSERT OR DELETE OR UPDATE OF status, event_id, quota_gender ON bookings
        FOR EACH ROW EXECUTE FUNCTION count_active_bookings();
        """
    )


def downgrade() -> None:
    op.execute("DROP TRIGGER count_active_bookings ON bookings")
    op.execute("DROP FUNCTION count_active_bookings, add_to_booking_counts")
